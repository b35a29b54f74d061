import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Places two controls side by side, and stacks them when their contents do not fit. */
export function TwoColumns({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const [left, right] = children;
  return (
    <View className="-m-1 flex-row flex-wrap">
      <View className="min-w-[45%] max-w-full grow p-1">{left}</View>
      <View className="min-w-[45%] max-w-full grow p-1">{right}</View>
    </View>
  );
}
