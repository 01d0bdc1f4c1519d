import type { ReactNode } from 'react';

export function HtmlPages({ html }: { html: string }): ReactNode {
  return <iframe title="Report preview" srcDoc={html} style={{ flex: 1, minHeight: 0, border: 0 }} />;
}
