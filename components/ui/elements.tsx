import type { JSXElementConstructor } from 'react';
import { Pressable as NativePressable, Text as NativeText, View as NativeView } from 'react-native';
import type { BareTextProps, PressableProps, ViewProps } from './element-props';

export const View: JSXElementConstructor<ViewProps> = NativeView;
export const Pressable: JSXElementConstructor<PressableProps> = NativePressable;
export const BareText: JSXElementConstructor<BareTextProps> = NativeText;
