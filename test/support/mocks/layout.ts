import { Dimensions, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

const WINDOW_SIZE = { width: 390, height: 844 };

const WINDOW_LAYOUT = { x: 0, y: 0, ...WINDOW_SIZE };
const LIST_ITEM_HEIGHT = 80;

const windowMetrics = { ...WINDOW_SIZE, scale: 3, fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

// Jest has no layout engine. On mount a View reports its fixed size, or else the window's.
View.prototype.componentDidMount = function emitLayout() {
  const { onLayout, style } = this.props;
  if (!onLayout) {
    return;
  }
  const { width, height } = StyleSheet.flatten(style) ?? {};
  const layout = {
    ...WINDOW_LAYOUT,
    ...(typeof width === 'number' && { width }),
    ...(typeof height === 'number' && { height }),
  };
  onLayout({ nativeEvent: { layout }, persist: () => {} } as LayoutChangeEvent);
};

// The same mock as in FlashList's jestSetup.js, which in 2.0.2 also sets FlashList to undefined.
const MEASUREMENT_MODULE = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

jest.doMock(MEASUREMENT_MODULE, () => ({
  ...jest.requireActual(MEASUREMENT_MODULE),
  measureParentSize: () => WINDOW_LAYOUT,
  measureFirstChildLayout: () => WINDOW_LAYOUT,
  measureItemLayout: () => ({ ...WINDOW_LAYOUT, height: LIST_ITEM_HEIGHT }),
}));
