import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSettingSheet } from '../../hooks/useSettingSheet';
import { BottomSheet } from '../BottomSheet';
import { ErrorText } from '../ErrorText';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

type Props<Value extends string> = {
  name: 'language' | 'appearance';
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onClose: () => void;
};

export function PreferenceSheet<Value extends string>({
  name,
  title,
  values,
  labels,
  selectedValue,
  onClose,
}: Props<Value>): ReactNode {
  const { failureMessage, saveSettings } = useSettingSheet(onClose);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {values.map(value => (
            <ListRow
              key={value}
              role="radio"
              label={labels[value]}
              isChecked={value === selectedValue}
              trailing={value === selectedValue && <Icon glyph={Check} color="primary" />}
              onPress={() => saveSettings({ [name]: value })}
            />
          ))}
        </ListGroup>
      </View>
      <ErrorText message={failureMessage} />
    </BottomSheet>
  );
}
