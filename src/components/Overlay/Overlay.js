import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createStyles} from '../../theme';

/**
 * The backdrop of sheets and dialogs; Android's back button closes it. iOS presents one Modal
 * per parent, so an overlay that opens over another must be rendered inside it.
 */
export const Overlay = ({justify, onClose, children}) => {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {justifyContent: justify}]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = createStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1},
}));
