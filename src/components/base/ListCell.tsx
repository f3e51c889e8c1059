import { useLayoutEffect, useRef } from 'react';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after
 * the data has shrunk, and FlashList throws for the index that no longer exists,
 * so the event goes to the cell's current handler, or nowhere once it has unmounted.
 */
export function ListCell({
  ref,
  onLayout,
  style,
  children,
}: ListCellProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
