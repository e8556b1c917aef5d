import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';
import { Footer } from './Footer';
import { FormHeader } from './FormHeader';

const BACKGROUND_CLASSES = { surface: 'bg-surface', background: 'bg-background' };

function FormWarning({ title, message }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="px-4 pt-3">
      <Banner tone="danger" title={title} message={message} />
    </View>
  );
}

/**
 * A header, scrolling content and a `footer` that stays above the keyboard.
 *
 * `header` replaces the default header, which shows `title` and `headerAccessory`. `draft` is the result of
 * useFormDraft: content waits for it to load, and leaving asks first. The remaining props go to the ScrollView.
 */
export function FormScreen({
  title,
  headerAccessory,
  header = <FormHeader title={title} accessory={headerAccessory} />,
  footer,
  background = 'surface',
  draft,
  scrollRef: callerScrollRef,
  children,
  ...scrollProps
}) {
  const bottomInset = useBottomInset();
  const ownScrollRef = useRef(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const viewportHandlers = useFocusedInputScroll(scrollRef);
  const isReady = draft?.isLoaded ?? true;
  return (
    <View className={`flex-1 ${BACKGROUND_CLASSES[background]}`}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
        {header}
        {draft?.warning && <FormWarning {...draft.warning} />}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-4 p-4"
          {...viewportHandlers}
          {...scrollProps}
        >
          {isReady && children}
          {!footer && <View style={{ height: bottomInset }} />}
        </ScrollView>
        {isReady && footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
      {draft && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          {...draft.discardPrompt}
        />
      )}
    </View>
  );
}
