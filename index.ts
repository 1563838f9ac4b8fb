import 'expo-router/entry';
import { registerWidget } from '@/lib/widget/home-screen';

registerWidget();
