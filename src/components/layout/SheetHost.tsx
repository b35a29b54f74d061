import { createContext, type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

export const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides its children from screen readers while a sheet is open. Paper's Modal does that on iOS only. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </SetSheetCountContext>
  );
}
