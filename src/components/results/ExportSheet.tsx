import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { ExportKind } from '@/hooks/results/useExportFile';
import { usePalette } from '@/theme/usePalette';

const FILE_ICONS = { results: Table, codebook: BookOpen };

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
  onExport: (kind: ExportKind) => void;
  pendingKind: ExportKind | undefined;
  error: string | undefined;
}

/** Stays open after an export: a share sheet takes one file, and most analyses need both. */
export function ExportSheet({ onExport, pendingKind, error, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('results');
  const { accent } = usePalette();

  return (
    <Sheet {...sheetProps} title={t('export.action')} subtitle={t('export.subtitle')}>
      <ListGroup>
        {(['results', 'codebook'] as const).map((kind) => (
          <ListItem
            key={kind}
            leading={<IconTile icon={FILE_ICONS[kind]} />}
            title={`${kind}.csv`}
            subtitle={t(`export.${kind}`)}
            trailing={
              kind === pendingKind ? (
                <ActivityIndicator aria-hidden color={accent} />
              ) : (
                <Icon icon={Share} tone="muted" />
              )
            }
            showChevron={false}
            disabled={pendingKind !== undefined}
            onPress={() => onExport(kind)}
          />
        ))}
      </ListGroup>
      {error !== undefined && <Notice tone="danger" message={error} />}
    </Sheet>
  );
}
