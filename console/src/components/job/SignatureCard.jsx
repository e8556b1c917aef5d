import { isSignatureRequired } from '@/domain/completion';
import { formatCount } from '@/utils/wording';
import { Card, Pill } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

import { StoredImage } from './StoredImage';

export function SignatureCard({ job }) {
  const [newestSignature, ...earlierSignatures] = [...job.signatures].reverse();

  return (
    <Card title="Signature" actions={isSignatureRequired(job) && <Pill>Required</Pill>}>
      {newestSignature ? (
        <SignatureFigure signature={newestSignature} />
      ) : (
        <p className="text-muted">Not signed yet.</p>
      )}
      {earlierSignatures.length > 0 && (
        <details className="mt-3 space-y-3">
          <summary className="cursor-pointer rounded font-medium">
            {formatCount(earlierSignatures.length, 'earlier signature')}
          </summary>
          {earlierSignatures.map((signature) => (
            <SignatureFigure key={signature.id} signature={signature} />
          ))}
        </details>
      )}
    </Card>
  );
}

function SignatureFigure({ signature }) {
  const { formatDateTime } = useFormatters();

  return (
    <figure>
      <StoredImage
        path={signature.remotePath}
        alt={`Signature of ${signature.signerName}`}
        className="h-28 w-full rounded-input border border-divider bg-white object-contain p-3"
      />
      <figcaption className="mt-2 break-words text-muted">
        <span className="font-semibold text-primary">{signature.signerName}</span> ·{' '}
        {formatDateTime(signature.signedAt)}
      </figcaption>
    </figure>
  );
}
