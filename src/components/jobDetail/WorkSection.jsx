import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { Children, useState } from 'react';
import { View } from 'react-native';

import { AddPhotoSheet } from '@/components/photos/AddPhotoSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getMissingWork } from '@/domain/completion';
import { getFieldValue, isFieldFilled, listWorkerFields } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { useOrganizationData } from '@/hooks/useOrganizationData';
import { joinDetails } from '@/utils/wording';

function describeFields(job, definitions, missingFields) {
  if (missingFields.length === 1) return `${missingFields[0].label} is required`;
  if (missingFields.length > 1) return `${missingFields[0].label} and ${missingFields.length - 1} more are required`;
  const filledFields = definitions.filter((definition) =>
    isFieldFilled(definition, getFieldValue(job, definition.key)),
  );
  return `${filledFields.length} of ${definitions.length} filled in`;
}

function FieldsRow({ job, definitions, missingFields }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ListChecks}
      title="Job fields"
      subtitle={describeFields(job, definitions, missingFields)}
      subtitleColor={missingFields.length > 0 ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('EditFields', { jobId: job.id })}
    />
  );
}

function PhotosRow({ job }) {
  const [isAdding, setIsAdding] = useState(false);
  const countPhotos = (uploadState) => job.photos.filter((photo) => photo.uploadState === uploadState).length;
  const [pendingCount, failedCount] = [countPhotos('pending'), countPhotos('failed')];
  return (
    <>
      <ListRow
        icon={Camera}
        title="Add photos"
        subtitle={joinDetails(
          `${job.photos.length} of ${LIMITS.photoCount}`,
          pendingCount > 0 && `${pendingCount} waiting to upload`,
          failedCount > 0 && `${failedCount} couldn’t upload`,
        )}
        subtitleColor={failedCount > 0 ? 'danger' : 'muted'}
        trailing={<Icon icon={Plus} color="outline" size={20} />}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <AddPhotoSheet job={job} onClose={() => setIsAdding(false)} />}
    </>
  );
}

function SignatureRow({ job, isMissing }) {
  const navigation = useNavigation();
  const signature = job.signatures.at(-1);
  const unsignedText = isMissing ? 'Required' : 'Optional';
  return (
    <ListRow
      icon={SignatureIcon}
      title="Signature"
      subtitle={signature ? `Signed by ${signature.signerName}` : unsignedText}
      subtitleColor={isMissing ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('Signature', { jobId: job.id })}
    />
  );
}

/** What can still be done on `job`. `children` are the last rows, and the only ones of a closed job. */
export function WorkSection({ job, children }) {
  const { fieldDefinitions } = useOrganizationData();
  const { missingFields, isSignatureMissing, missingCount } = getMissingWork(job, fieldDefinitions);
  const workerFields = listWorkerFields(fieldDefinitions);
  if (!job.isActive && Children.toArray(children).length === 0) return null;

  return (
    <View>
      <SectionLabel
        detail={job.isActive && missingCount > 0 && `${missingCount} left to complete`}
        detailColor="warning"
      >
        Work
      </SectionLabel>
      <RowGroup>
        {job.isActive && workerFields.length > 0 && (
          <FieldsRow job={job} definitions={workerFields} missingFields={missingFields} />
        )}
        {job.isActive && <PhotosRow job={job} />}
        {job.isActive && <SignatureRow job={job} isMissing={isSignatureMissing} />}
        {children}
      </RowGroup>
    </View>
  );
}
