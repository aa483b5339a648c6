import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryName, getGenderName, getLanguageName } from '@/components/attributes/attributeNames';
import { ATTRIBUTE_ICONS } from '@/components/attributes/profileAttributes';
import { Divider } from '@/components/ui/Divider';
import { IconText } from '@/components/ui/IconText';
import type { SubmittedAttributes } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatList } from '@/utils/formatList';

interface SubmittedAttributeListProps {
  attributes: SubmittedAttributes;
}

/** The server sends only the attributes that the project's conditions use. */
export function SubmittedAttributeList({ attributes }: SubmittedAttributeListProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { age, country, gender, languages } = attributes;
  if (Object.keys(attributes).length === 0) return null;

  return (
    <>
      <Divider />
      <View style={styles.list}>
        {age !== undefined && (
          <IconText icon={ATTRIBUTE_ICONS.birthYear} text={t('submission.age', { age })} />
        )}
        {country !== undefined && <IconText icon={ATTRIBUTE_ICONS.country} text={getCountryName(country)} />}
        {gender !== undefined && <IconText icon={ATTRIBUTE_ICONS.gender} text={getGenderName(gender)} />}
        {languages !== undefined && (
          <IconText
            icon={ATTRIBUTE_ICONS.languages}
            text={formatList(languages.map(getLanguageName), 'and')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
});
