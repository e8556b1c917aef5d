import { ImageOff } from 'lucide-react';
import { useState } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

/** An image from the API, or a notice in its space if file storage does not deliver it. */
export function StoredImage({ path, alt, className }) {
  const [failedPath, setFailedPath] = useState(null);

  if (failedPath === path) {
    return <ImagePlaceholder icon={ImageOff} label="The image didn’t load" className={className} />;
  }
  return <img src={path} alt={alt} loading="lazy" className={className} onError={() => setFailedPath(path)} />;
}

export function ImagePlaceholder({ icon: Icon, label, className }) {
  return (
    <span
      className={joinClasses(
        'flex flex-col items-center justify-center gap-1.5 !bg-secondary p-3 text-center text-xs text-muted',
        className,
      )}
    >
      <Icon size={20} />
      {label}
    </span>
  );
}
