import { useImperativeHandle, useRef, useState } from 'react';

const LINE_WIDTH = 2.5;
const PNG_SCALE = 2;
const PAD_STYLE = { width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' };

// The trailing zero-length segment makes a single point visible.
const createPathData = (strokes) =>
  strokes.map(({ points }) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}h0`).join('');

function renderPng(strokes, inkColor) {
  const points = strokes.flatMap((stroke) => stroke.points);
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xValues) - LINE_WIDTH, Math.min(...yValues) - LINE_WIDTH];

  const canvas = document.createElement('canvas');
  canvas.width = (Math.max(...xValues) + LINE_WIDTH - left) * PNG_SCALE;
  canvas.height = (Math.max(...yValues) + LINE_WIDTH - top) * PNG_SCALE;
  const context = canvas.getContext('2d');
  context.scale(PNG_SCALE, PNG_SCALE);
  context.translate(-left, -top);
  Object.assign(context, { strokeStyle: inkColor, lineWidth: LINE_WIDTH, lineCap: 'round', lineJoin: 'round' });
  context.stroke(new Path2D(createPathData(strokes)));
  return canvas.toDataURL('image/png');
}

function getPoint(event) {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

export function BrowserSignaturePad({ ref, strokes, inkColor, onChange }) {
  // The ref is current between renders, when pointer events arrive faster than React commits.
  const pointsRef = useRef([]);
  const [visiblePoints, setVisiblePoints] = useState([]);

  function setPoints(points) {
    pointsRef.current = points;
    setVisiblePoints(points);
  }

  useImperativeHandle(ref, () => ({ clear: () => setPoints([]) }));

  function beginStroke(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setPoints([getPoint(event)]);
  }

  function extendStroke(event) {
    if (pointsRef.current.length > 0) setPoints([...pointsRef.current, getPoint(event)]);
  }

  function endStroke() {
    if (pointsRef.current.length === 0) return;
    const nextStrokes = [...strokes, { points: pointsRef.current }];
    setPoints([]);
    onChange({ strokes: nextStrokes, pngDataUrl: renderPng(nextStrokes, inkColor) });
  }

  return (
    <svg style={PAD_STYLE} onPointerDown={beginStroke} onPointerMove={extendStroke} onPointerUp={endStroke}>
      <path
        d={createPathData(visiblePoints.length > 0 ? [...strokes, { points: visiblePoints }] : strokes)}
        fill="none"
        stroke={inkColor}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
