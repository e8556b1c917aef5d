import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const CANVAS_ONLY_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer, img { display: none; }
`;

/**
 * Fills its parent. After each stroke it calls `onChange({strokes, pngDataUrl})`, where a stroke is
 * `{points: [{x, y}]}` and the PNG is cropped to the ink. `ref.clear()` erases the canvas.
 */
export function SignaturePad({ ref, strokes, inkColor, onChange }) {
  const canvasRef = useRef(null);
  const unreportedPngRef = useRef(null);

  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current.clearSignature() }), []);

  function requestStrokes(pngDataUrl) {
    unreportedPngRef.current = pngDataUrl;
    canvasRef.current?.getData();
  }

  function reportDrawing(strokesJson) {
    const pngDataUrl = unreportedPngRef.current;
    // `fromData` also sends a data message, which follows no stroke.
    if (pngDataUrl === null) return;
    unreportedPngRef.current = null;
    onChange({ strokes: JSON.parse(strokesJson), pngDataUrl });
  }

  // The WebView also reloads after iOS terminates its content process.
  function restoreStrokes() {
    if (strokes.length > 0) canvasRef.current?.fromData(strokes);
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={inkColor}
      minWidth={1}
      maxWidth={3}
      minDistance={2}
      trimWhitespace
      webStyle={CANVAS_ONLY_STYLE}
      onLoadEnd={restoreStrokes}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={requestStrokes}
      onGetData={reportDrawing}
    />
  );
}
