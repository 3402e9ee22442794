import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Component, type PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

/** Unlike the library's mock, renders only while presented, in a portal, and calls onDismiss. */
class BottomSheetModal extends Component<BottomSheetModalProps & PropsWithChildren> {
  state = { isPresented: false };

  present = () => this.setState({ isPresented: true }, () => this.props.onChange?.(0, 0, 0));
  dismiss = () => this.setState({ isPresented: false }, this.props.onDismiss);
  close = this.dismiss;
  forceClose = this.dismiss;
  expand = jest.fn();
  snapToIndex = jest.fn();

  render() {
    if (!this.state.isPresented) {
      return null;
    }
    const {
      backdropComponent: Backdrop,
      handleComponent: Handle,
      footerComponent: Footer,
    } = this.props;
    const { animatedIndex, animatedPosition } = libraryMock.useBottomSheet();

    return (
      <Portal>
        <View testID="bottom-sheet">
          {Backdrop && (
            <Backdrop animatedIndex={animatedIndex} animatedPosition={animatedPosition} />
          )}
          {Handle && <Handle animatedIndex={animatedIndex} animatedPosition={animatedPosition} />}
          {this.props.children}
          {Footer && <Footer animatedFooterPosition={animatedPosition} />}
        </View>
      </Portal>
    );
  }
}

const renderScrollView = (props: ScrollViewProps) => <ScrollView {...props} />;
jest.doMock('@gorhom/bottom-sheet', () => ({
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetFooter: libraryMock.BottomSheetView,
  useBottomSheetScrollableCreator: () => renderScrollView,
}));
