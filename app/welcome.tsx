import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** FirstRunGate shows first run in place of any page, so this link only has to lead on to Today. */
export default function Welcome(): ReactElement {
  return <Redirect href="/" />;
}
