import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatusBadge } from '@/components/ui/StatusBadge';

import {
  ATTRIBUTE_ICONS,
  ATTRIBUTE_NAMES,
  type AttributeName,
  countFilledAttributes,
  formatAttribute,
  type ProfileAttributes,
} from './profileAttributes';

interface AttributeListProps {
  attributes: ProfileAttributes;
  onEdit: (name: AttributeName) => void;
}

export function AttributeList({ attributes, onEdit }: AttributeListProps): ReactElement {
  const { t } = useTranslation('profile');
  const filledCount = countFilledAttributes(attributes);
  const totalCount = ATTRIBUTE_NAMES.length;

  return (
    <>
      <SectionLabel
        label={t('attributes.title')}
        trailing={
          <StatusBadge
            label={t('attributes.completeness', { filledCount, totalCount })}
            tone={filledCount === totalCount ? 'success' : 'warning'}
          />
        }
      />
      <ListGroup>
        {ATTRIBUTE_NAMES.map((name) => {
          const title = t(`attributes.names.${name}`);
          const formattedValue = formatAttribute(attributes, name);
          const value = formattedValue ?? t('attributes.add');
          return (
            <ListItem
              key={name}
              icon={ATTRIBUTE_ICONS[name]}
              title={title}
              value={value}
              valueTone={formattedValue === undefined ? 'accent' : 'muted'}
              aria-label={`${title}, ${value}`}
              onPress={() => onEdit(name)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
