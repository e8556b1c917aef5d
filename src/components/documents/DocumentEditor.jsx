import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { KIND_LABELS } from '@/domain/documents/labels';
import { createCustomerSnapshot } from '@/domain/documents/snapshot';
import { calculateTotals } from '@/domain/documents/totals';
import { useDocumentEditor } from '@/hooks/useDocumentEditor';
import { useMoneyLocale } from '@/hooks/useMoneyLocale';

import { CustomerDetails } from './CustomerDetails';
import { IssueSheet } from './IssueSheet';
import { LineItemsEditor } from './LineItemsEditor';
import { SourceQuoteLink } from './SourceQuoteLink';
import { Totals } from './Totals';

const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label }));
const NO_LINE_ITEMS = [];

/** Edits `savedDraft`, or a new document of `defaultKind` if there is none. */
export function DocumentEditor({ job, documentId, savedDraft, defaultKind, organization, priceListItems }) {
  const initialContent = {
    kind: savedDraft?.kind ?? defaultKind,
    currency: savedDraft?.currency ?? organization.currency,
    lineItems: savedDraft?.lineItems ?? NO_LINE_ITEMS,
    sourceQuoteId: savedDraft?.sourceQuoteId ?? null,
  };
  const { draft, saveDraft, deleteDraft, issueDocument } = useDocumentEditor({
    jobId: job.id,
    documentId,
    initialContent,
    isNew: !savedDraft,
  });
  const { kind, currency, lineItems, sourceQuoteId } = draft.values;
  const locale = useMoneyLocale(currency);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const totals = calculateTotals(lineItems);
  const isEmpty = lineItems.length === 0;

  function confirmDelete() {
    closeSheet();
    return deleteDraft();
  }

  const footer = (
    <>
      <Totals totals={totals} locale={locale} />
      <View className="flex-row gap-2.5">
        <Button
          label="Save draft"
          variant="secondary"
          isDisabled={isEmpty && !savedDraft}
          onPress={saveDraft}
          className="flex-1"
        />
        <Button label="Issue" isDisabled={isEmpty} onPress={() => setOpenSheet('issue')} className="flex-1" />
      </View>
    </>
  );

  return (
    <FormScreen
      title={savedDraft ? `Edit ${kind}` : `New ${kind}`}
      headerAccessory={<Pill label="Draft" />}
      background="background"
      draft={draft}
      footer={footer}
    >
      {!sourceQuoteId && (
        <SegmentedControl
          label="Type"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => draft.setValue('kind', value)}
        />
      )}
      <SourceQuoteLink documents={job.documents} content={draft.values} onConvert={draft.setValues} />
      <Card>
        <CustomerDetails kind={kind} customer={createCustomerSnapshot(job)} />
      </Card>
      <LineItemsEditor
        draft={draft}
        job={job}
        organization={organization}
        priceListItems={currency === organization.currency ? priceListItems : []}
        locale={locale}
      />
      {savedDraft && (
        <Button label="Delete draft" icon={Trash} variant="plainDanger" onPress={() => setOpenSheet('delete')} />
      )}
      {openSheet === 'issue' && (
        <IssueSheet
          kind={kind}
          total={locale.formatAmount(totals.total)}
          job={job}
          canSendEmail={organization.canSendEmail}
          onIssue={issueDocument}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this draft?"
        message="It hasn’t been issued, so it leaves no gap in your numbers."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDelete}
        onClose={closeSheet}
      />
    </FormScreen>
  );
}
