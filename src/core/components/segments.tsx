import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flow } from '../theme/flow';
import { themedStyles } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';
import { Frost } from './frost';
import { Tappable } from './tappable';
import { Words } from './words';

interface Props<Key extends string> {
  readonly keys: readonly Key[];
  readonly labels: Readonly<Record<Key, string>>;
  readonly chosen: Key;
  readonly onChoose: (key: Key) => void;
  /** Frosted, for use over a map. */
  readonly floating?: boolean;
}

export function Segments<Key extends string>(props: Props<Key>): ReactNode {
  const styles = useStyles();
  const segments = props.keys.map((key) => (
    <Tappable
      key={key}
      role="tab"
      aria-selected={key === props.chosen}
      label={props.labels[key]}
      onPress={() => props.onChoose(key)}
      style={styles.segment}
    >
      <View
        style={[
          flow.centre,
          styles.face,
          key === props.chosen &&
            (props.floating ? styles.tinted : styles.chosen),
        ]}
      >
        <Words look="control">{props.labels[key]}</Words>
      </View>
    </Tappable>
  ));

  return props.floating ? (
    <Frost shape="button" role="tablist" style={styles.track}>
      {segments}
    </Frost>
  ) : (
    <View role="tablist" style={[styles.track, styles.sunken]}>
      {segments}
    </View>
  );
}

const useStyles = themedStyles((colours, { isCramped }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap' },
  sunken: { borderRadius: radius.button, backgroundColor: colours.wash },
  segment: {
    flexGrow: 1,
    flexBasis: isCramped ? 'auto' : 0,
    minHeight: size.touch,
    padding: gap.xs - 1,
  },
  face: { flexGrow: 1, paddingHorizontal: gap.s, borderRadius: radius.slab },
  tinted: { backgroundColor: colours.tint },
  chosen: {
    backgroundColor: colours.raised,
    boxShadow: `0 1px 4px ${colours.shadow}, 0 0 1px ${colours.edge}`,
  },
}));
