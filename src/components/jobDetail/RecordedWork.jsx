import { View } from 'react-native';

import { MediaImage } from '@/components/photos/MediaImage';
import { UPLOAD_STATES } from '@/components/photos/mediaStates';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatFieldValue, listRecordedFields } from '@/domain/fields';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrganizationData } from '@/hooks/useOrganizationData';

function FieldValuesSection({ job }) {
  const { fieldDefinitions } = useOrganizationData();
  const { formatDate } = useFormatters();
  const decimalSeparator = useDecimalSeparator();
  const recordedFields = listRecordedFields(job, fieldDefinitions);
  if (recordedFields.length === 0) return null;

  return (
    <View>
      <SectionLabel>Recorded</SectionLabel>
      <RowGroup>
        {recordedFields.map(({ definition, value }) => (
          // A value that does not fit beside its label wraps below it.
          <View key={definition.key} accessible className="flex-row flex-wrap justify-between gap-x-4 gap-y-0.5 py-3.5">
            <Text color="muted" className="max-w-full">
              {definition.label}
            </Text>
            <Text weight="medium" className="max-w-full">
              {formatFieldValue(definition, value, { decimalSeparator, formatDate })}
            </Text>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

function PhotosSection({ job }) {
  return (
    <View>
      <SectionLabel>Photos</SectionLabel>
      <Card>
        <PhotoGrid job={job} />
      </Card>
    </View>
  );
}

function SignatureSection({ signature }) {
  const { formatRecentTime } = useFormatters();
  const uploadState = UPLOAD_STATES[signature.uploadState];
  return (
    <View>
      <SectionLabel>Signature</SectionLabel>
      <Card className="flex-row items-center gap-4">
        <View className="h-[72px] w-2/5 rounded-input bg-white p-2">
          <MediaImage record={signature} label={`Signature of ${signature.signerName}`} contentFit="contain" />
        </View>
        <View accessible className="flex-1">
          <Text weight="medium">{signature.signerName}</Text>
          <Text variant="supporting">Signed {formatRecentTime(signature.signedAt)}</Text>
          {signature.uploadState !== 'uploaded' && (
            <Text variant="supporting" color={uploadState.color}>
              {uploadState.label}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}

/** The field values, the thumbnails and the newest signature of `job`, each as its own section. */
export function RecordedWork({ job }) {
  const signature = job.signatures.at(-1);
  return (
    <>
      <FieldValuesSection job={job} />
      {job.photos.length > 0 && <PhotosSection job={job} />}
      {signature && <SignatureSection signature={signature} />}
    </>
  );
}
