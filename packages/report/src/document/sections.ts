import type { FunctionComponent } from 'preact';
import { ChamberSections } from '../sections/chamber-section';
import { DryStandardsSection } from '../sections/dry-standards-section';
import { EquipmentSection } from '../sections/equipment-section';
import { MOISTURE_MAP_STYLES, MoistureMapsSection } from '../sections/moisture-maps-section';
import { PHOTO_STYLES, PhotosSection } from '../sections/photos-section';
import { RecommendationsSection } from '../sections/recommendations-section';
import { RoomsSection } from '../sections/rooms-section';
import { SIGNATURE_STYLES, SignaturesSection } from '../sections/signatures-section';
import { SummarySection } from '../sections/summary-section';
import { UnitsSection } from '../sections/units-section';
import { VisitsSection } from '../sections/visits-section';
import { WorkLogSection } from '../sections/work-log-section';
import type { SectionProps } from './layout';

/** The report from top to bottom. A section with nothing to say renders null. */
export const SECTIONS: FunctionComponent<SectionProps>[] = [
  SummarySection,
  EquipmentSection,
  ChamberSections,
  RoomsSection,
  MoistureMapsSection,
  DryStandardsSection,
  RecommendationsSection,
  UnitsSection,
  VisitsSection,
  WorkLogSection,
  PhotosSection,
  SignaturesSection,
];

/** Style sheets that only one section needs. */
export const SECTION_STYLES: string[] = [MOISTURE_MAP_STYLES, SIGNATURE_STYLES, PHOTO_STYLES];
