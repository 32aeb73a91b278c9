import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Remark } from '@/core/components/notice';
import { Shimmer } from '@/core/components/shimmer';
import { Words } from '@/core/components/words';

import { railText } from '../en';
import type { Board } from '../use-board';
import { TrainLine } from './train-line';

interface Props {
  readonly board: Board;
  /** Nothing stands above it in its card. */
  readonly first?: boolean;
}

export function TrainList({ board, first = false }: Props): ReactNode {
  const { rows, whyEmpty, estimatedFrom } = board;
  if (rows.length === 0) {
    return whyEmpty === 'loading' ? (
      <Shimmer rows={3} first={first} />
    ) : (
      <Remark first={first}>{railText.noTrains[whyEmpty]}</Remark>
    );
  }
  return (
    <View role="list">
      {rows.map((row, index) => (
        <TrainLine
          key={index}
          {...row}
          first={first && index === 0}
          isEstimated={estimatedFrom !== undefined}
        />
      ))}
    </View>
  );
}

/** The age of a board's estimates. */
export function EstimateCaption({ board }: Props): ReactNode {
  return (
    board.estimatedFrom && (
      <Words look="noteBold" tone="caution">
        {railText.estimatedFrom(board.estimatedFrom)}
      </Words>
    )
  );
}
