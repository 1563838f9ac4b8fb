import type { ReactElement } from 'react';
import { TextField } from './TextField';

const LONGEST_QUERY = 60;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
};

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      hidesLabel
      role="searchbox"
      icon="search"
      maxLength={LONGEST_QUERY}
      returnKeyType="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
