import { useEffect, useEffectEvent, useRef, useState } from 'react';

// Higher densities exceed the canvas memory limit of iOS Safari at the largest zoom.
const MAX_PIXEL_RATIO = 2;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** Draws a PDF.js `page`. Its text is the canvas's fallback content, which screen readers read. */
export function PdfPageCanvas({ page, scale, onError }) {
  const canvasRef = useRef(null);
  const [text, setText] = useState('');
  const handleError = useEffectEvent((error) => {
    if (error.name !== 'RenderingCancelledException') onError(error);
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
    const viewport = page.getViewport({ scale: scale * pixelRatio });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise
      .then(() => page.getTextContent())
      .then(({ items }) => setText(items.map((item) => item.str).join(' ')))
      .catch((error) => handleError(error));
    return () => renderTask.cancel();
  }, [page, scale]);

  return (
    <canvas ref={canvasRef} style={CANVAS_STYLE}>
      {text}
    </canvas>
  );
}
