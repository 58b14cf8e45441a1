import { h } from 'preact';
import { render } from 'preact-render-to-string';
import { LabelDocument, type LabelDocumentProps } from './label-document';

/** Print the result without page margins: the sheets position their own labels. */
export function renderLabels(props: LabelDocumentProps): string {
  return `<!doctype html>${render(h(LabelDocument, props))}`;
}
