import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import { hasSignatureInk } from '@/domain/signature';
import { getLengthError, trimToNull } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useMediaLibrary } from '@/hooks/useMediaLibrary';
import { useNow } from '@/hooks/useNow';
import { getMediaErrorMessage } from '@/services/media/mediaError';
import { joinDetails } from '@/utils/wording';

import { SignatureArea } from './SignatureArea';

const EMPTY_DRAWING = { strokes: [], pngDataUrl: null };
const INITIAL_VALUES = { signerName: '', ...EMPTY_DRAWING };

function JobSummary({ job }) {
  const { formatDateTime } = useFormatters();
  const now = useNow();
  return (
    <Card accessible>
      <Text variant="subheading" numberOfLines={1}>
        {job.customerName}
      </Text>
      <Text variant="supporting" numberOfLines={1}>
        {joinDetails(job.number, formatDateTime(now))}
      </Text>
    </Card>
  );
}

export function SignatureForm({ title, job }) {
  const navigation = useNavigation();
  const mediaLibrary = useMediaLibrary();
  const draft = useFormDraft({ key: `signature:${job.id}`, jobId: job.id, initialValues: INITIAL_VALUES });
  const padRef = useRef(null);
  const [isTyping, setIsTyping] = useState(false);
  const [saveError, setSaveError] = useState(null);

  const { strokes, pngDataUrl } = draft.values;
  const signerName = trimToNull(draft.values.signerName);
  const nameError = getLengthError(signerName, LIMITS.shortTextLength);
  const hasInk = hasSignatureInk(strokes);

  function clearDrawing() {
    padRef.current.clear();
    draft.setValues(EMPTY_DRAWING);
  }

  async function acceptSignature() {
    // A second tap during the exit animation must not add a second signature.
    if (!navigation.isFocused()) return;
    try {
      await mediaLibrary.addSignature(job.id, { signerName, pngDataUrl });
    } catch (error) {
      return setSaveError(getMediaErrorMessage(error));
    }
    await draft.finish();
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorLine message={saveError} />
      <View className="flex-row gap-2.5">
        <Button
          label="Clear"
          icon={Eraser}
          variant="secondary"
          isDisabled={strokes.length === 0}
          onPress={clearDrawing}
        />
        <Button
          label="Accept"
          className="flex-1"
          isDisabled={!hasInk || !signerName || Boolean(nameError)}
          onPress={acceptSignature}
        />
      </View>
    </>
  );
  // The content fits the screen and never scrolls, so a vertical stroke cannot move it.
  return (
    <FormScreen
      title={title}
      background="background"
      draft={draft}
      footer={footer}
      scrollEnabled={false}
      contentContainerClassName="flex-1 gap-3 p-4"
    >
      {!isTyping && <JobSummary job={job} />}
      <SignatureArea
        ref={padRef}
        strokes={strokes}
        isHeightFixed={isTyping}
        hint={strokes.length > 0 && !hasInk ? 'A dot isn’t a signature' : 'Sign above the line'}
        onChange={draft.setValues}
      />
      <TextField
        label="Signer’s name"
        value={draft.values.signerName}
        error={nameError}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => draft.setValue('signerName', text)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
    </FormScreen>
  );
}
