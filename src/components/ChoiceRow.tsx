import type { ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends ListRowProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow({ isChecked, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}
