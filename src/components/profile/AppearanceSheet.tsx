import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Appearance } from '@/stores/usePreferencesStore';

interface AppearanceSheetProps {
  visible: boolean;
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
  onClose: () => void;
}

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSheet({ appearance, onChange, ...sheetProps }: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <Sheet {...sheetProps} title={t('appearance.title')} subtitle={t('appearance.description')}>
      {APPEARANCES.map((option) => (
        <OptionRow
          key={option}
          role="radio"
          label={t(`appearance.options.${option}`)}
          selected={option === appearance}
          onPress={() => onChange(option)}
        />
      ))}
    </Sheet>
  );
}
