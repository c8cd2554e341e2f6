import { View } from 'react-native';

import { SheetBody } from './sheet-body';
import { OptionRow, type OptionRowProps } from '../ui/option-row';

export interface MenuOptions {
  title: string;
  message?: string;
  items: readonly OptionRowProps[];
}

export function MenuSheet({ title, message, items, close }: MenuOptions & { close: () => void }) {
  return (
    <SheetBody title={title} message={message}>
      <View className="-mt-1">
        {items.map((item) => (
          <OptionRow
            key={item.label}
            {...item}
            onPress={() => {
              close();
              item.onPress();
            }}
          />
        ))}
      </View>
    </SheetBody>
  );
}
