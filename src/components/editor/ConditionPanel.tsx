import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DropdownField } from '@/components/ui/DropdownField';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import type { ConditionField } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { CONDITION_FIELDS, getOperators } from '@/utils/editor/conditionForm';
import type { ProjectFormControl } from '@/utils/editor/projectForm';

import { ConditionChoices } from './ConditionChoices';
import { FocusTarget } from './FocusTarget';

interface ConditionPanelProps {
  control: ProjectFormControl;
  index: number;
  field: ConditionField;
  /** The server's reason when this condition leaves nobody eligible. */
  refusalMessage: string | undefined;
  onChangeField: (field: ConditionField) => void;
  onRemove: () => void;
}

export function ConditionPanel({
  control,
  index,
  field,
  refusalMessage,
  onChangeField,
  onRemove,
}: ConditionPanelProps): ReactElement {
  const { t } = useTranslation('editor');
  const isNarrowScreen = useIsNarrowScreen();
  const { field: operator } = useController({ control, name: `conditions.${index}.operator` });
  const {
    field: { ref, value: values, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `conditions.${index}.value` });
  const error = fieldState.error?.message ?? refusalMessage;
  const position = index + 1;
  const operatorField = (
    <DropdownField
      hideLabel
      label={t('condition.operator', { position })}
      options={getOperators(field).map((value) => ({
        value,
        label: t(`condition.operators.${value}`),
      }))}
      value={operator.value}
      onChange={operator.onChange}
      style={!isNarrowScreen && styles.dropdown}
    />
  );

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.dropdowns}>
          <DropdownField
            hideLabel
            label={t('condition.field', { position })}
            options={CONDITION_FIELDS.map((value) => ({ value, label: t(`condition.fields.${value}`) }))}
            value={field}
            onChange={onChangeField}
            style={styles.dropdown}
          />
          {!isNarrowScreen && operatorField}
        </View>
        <IconButton
          variant="plain"
          icon={Trash2}
          label={t('condition.remove', { position })}
          onPress={onRemove}
        />
      </View>
      {isNarrowScreen && operatorField}
      {field === 'age' ? (
        <TextField
          ref={ref}
          hideLabel
          label={t('condition.age', { position })}
          placeholder={t('condition.agePlaceholder')}
          inputMode="numeric"
          value={values[0] ?? ''}
          onChangeText={(text) => onChange([text])}
          onBlur={onBlur}
          invalid={error !== undefined}
        />
      ) : (
        <FocusTarget ref={ref}>
          <ConditionChoices field={field} values={values} onChange={onChange} />
        </FocusTarget>
      )}
      {error !== undefined && <FieldError message={error} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  dropdowns: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  dropdown: { flex: 1 },
});
