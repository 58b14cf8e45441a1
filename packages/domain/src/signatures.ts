/** What a customer signs. A signature stores a copy of its wording, so later edits change none. */
import type { SignatureKind } from './vocabulary';

/** The coordinate space of a signature's stored path. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 240 } as const;

export interface CompanyWording {
  name: string;
  authorization_wording: string;
  completion_wording: string;
}

export function getDefaultWording(kind: SignatureKind, companyName: string): string {
  switch (kind) {
    case 'authorization':
      return (
        `I own this property or may act for its owner. I authorize ${companyName} to enter it, ` +
        'extract water, remove materials that cannot be dried, and place and run drying equipment.\n\n' +
        'I will leave the equipment running, and call if it stops or has to be moved.'
      );
    case 'completion':
      return (
        `${companyName} has finished the drying work at this property and collected its equipment. ` +
        'I have seen the affected areas and the final moisture readings.\n\n' +
        'This confirms the drying work only, and no repairs.'
      );
  }
}

export function getSignatureWording(company: CompanyWording, kind: SignatureKind): string {
  return company[`${kind}_wording`] || getDefaultWording(kind, company.name);
}
