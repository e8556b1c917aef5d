/** Saves `blob` through the browser's download manager. */
export function downloadFile(blob, fileName) {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
  link.click();
  URL.revokeObjectURL(link.href);
}
