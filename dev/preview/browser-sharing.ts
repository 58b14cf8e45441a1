import type { FilePath, Files } from '@drying/mobile/src/platform/files';
import type { Linking } from '@drying/mobile/src/platform/linking';
import type { Printing } from '@drying/mobile/src/platform/printing';
import type { Sharing } from '@drying/mobile/src/platform/sharing';
import { createElement, showAlert } from './system-ui';

const URL_PATTERN = /https?:\/\/\S+/;

/** A browser cannot write a PDF, so the file holds the HTML and sharing it opens the print dialog. */
export function createBrowserPrinting(files: Files): Printing {
  return {
    async printToPdf({ html, fileName }) {
      const path: FilePath = `cache/${fileName}`;
      await files.write(path, html);
      return path;
    },
  };
}

function printHtml(html: string): void {
  const frame = createElement('iframe', { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

function showHandoff(title: string, message: string, actionLabel?: string): Promise<boolean> {
  const action = actionLabel === undefined ? undefined : { label: actionLabel };
  return showAlert({ title, message, action, cancelLabel: 'Close' });
}

export function createBrowserSharing(files: Files): Sharing {
  return {
    async shareText({ message }) {
      const url = URL_PATTERN.exec(message)?.[0];
      if (await showHandoff('Share sheet', message, url ? 'Open link' : 'Copy')) {
        if (url) window.open(url, '_blank', 'noopener');
        else await navigator.clipboard.writeText(message);
      }
    },
    async shareFile({ path, mimeType }) {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      if (mimeType === 'application/pdf') {
        const html = await files.readText(path);
        if (await showHandoff('Share sheet', fileName, 'Print or save as PDF')) printHtml(html);
      } else if (await showHandoff('Share sheet', fileName, 'Download')) {
        createElement('a', { href: files.getUri(path), download: fileName }).click();
      }
    },
  };
}

export const browserLinking: Linking = {
  openDirections: async (address) => void (await showHandoff('Maps app', address)),
  openPhoneCall: async (phoneNumber) => void (await showHandoff('Phone app', phoneNumber)),
  openSettings: async () =>
    void (await showHandoff('Settings app', 'Change permissions in the dev controls.')),
};
