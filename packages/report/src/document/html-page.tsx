/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { BASE_STYLES } from './styles';

interface HtmlPageProps {
  title: string;
  /** Inserted unescaped. */
  styles: string;
  children: ComponentChildren;
}

export function HtmlPage({ title, styles, children }: HtmlPageProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: BASE_STYLES + styles }} />
      </head>
      <body>{children}</body>
    </html>
  );
}
