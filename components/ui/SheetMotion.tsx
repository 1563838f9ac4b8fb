import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { CLOSING_TIME, OPENING_TIME, type SheetMotionProps } from './sheet-motion';

/** Fades the scrim and slides the panel together, and keeps the panel above the keyboard. */
export function SheetMotion({ isOpen, rise, scrim, children }: SheetMotionProps): ReactElement {
  const [shown] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(shown, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? OPENING_TIME : CLOSING_TIME,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isOpen, shown]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: shown }]}>{scrim}</Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View style={[styles.passThrough, { opacity: shown, transform: [{ translateY }] }]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
