import { useEffect, useRef, type ReactNode } from 'react';

/** The pages follow the body's width. The place that was being read stays in view. */
function zoomTo(frame: HTMLIFrameElement | null, zoom: number): void {
  const page = frame?.contentWindow;
  const body = page?.document.body;
  if (!body) return;
  const [left, top] = [page.scrollX / body.clientWidth, page.scrollY / body.clientWidth];
  body.style.width = `${zoom * 100}%`;
  page.scrollTo(left * body.clientWidth, top * body.clientWidth);
}

export function HtmlPages({ html, zoom }: { html: string; zoom: number }): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => zoomTo(frame.current, zoom), [zoom]);
  return (
    <iframe
      ref={frame}
      title="Report preview"
      srcDoc={html}
      onLoad={() => zoomTo(frame.current, zoom)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
