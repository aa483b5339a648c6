import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { projectFormSchema, type ProjectFormControl } from '@/utils/editor/projectForm';
import { formatCentsShort, formatHourlyRate, getHourlyRateCents } from '@/utils/formatNumber';

interface HourlyRateNoteProps {
  control: ProjectFormControl;
}

const FAIR_HOURLY_RATE_CENTS = 800;
const rateSchema = projectFormSchema.pick({ reward: true, estMinutes: true });

export function HourlyRateNote({ control }: HourlyRateNoteProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const [reward, estMinutes] = useWatch({ control, name: ['reward', 'estMinutes'] });
  const { data } = rateSchema.safeParse({ reward, estMinutes });
  if (!data) return null;

  const rate = formatHourlyRate(data.reward, data.estMinutes);
  if (getHourlyRateCents(data.reward, data.estMinutes) >= FAIR_HOURLY_RATE_CENTS) {
    return <IconText icon={Gauge} tone="success" text={t('details.hourlyRate', { rate })} />;
  }
  const minimum = formatCentsShort(FAIR_HOURLY_RATE_CENTS);
  return <Notice tone="warning" message={t('details.lowHourlyRate', { rate, minimum })} />;
}
