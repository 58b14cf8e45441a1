import type { SafetyAdvice } from '@drying/domain/safety-advice';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';

export function SafetyNotice({ advice }: { advice: SafetyAdvice | null }): ReactElement | null {
  if (!advice) return null;
  return <Notice tone="warning" icon={ShieldAlert} title={advice.title} message={advice.message} />;
}
