import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';

export function Card({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  return (
    <View className={mergeClassNames('gap-3 rounded-card border border-border bg-surface p-3.5', className)}>
      {children}
    </View>
  );
}

/** Draws a line between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={mergeClassNames('border-border', index > 0 && 'border-t')}>
            {child}
          </View>
        ))}
    </View>
  );
}

export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-0">
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
