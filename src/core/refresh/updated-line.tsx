import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DemoTag } from '../components/demo-tag';
import { Tappable } from '../components/tappable';
import { Words } from '../components/words';
import { useCore } from '../core-module';
import { text } from '../i18n/en';
import { spoken } from '../i18n/grammar';
import { flow } from '../theme/flow';
import { themedStyles } from '../theme/theme';
import { gap, size, type } from '../theme/tokens';
import { SECOND } from '../time/units';
import type { Feed } from './feed';
import { useFeedAndClock, useSummary } from './hooks';
import type { Summary } from './reading';
import { TickingText } from './ticking-text';

/** A hidden screen's age moves in long steps, rounded up. */
const HIDDEN_STEP_SEC = 30;

interface Props<Data> {
  readonly feed: Feed<Data>;
  readonly keys: readonly string[];
  readonly wording?: Partial<Record<Summary, string>>;
}

function Age<Data>({ feed, keys }: Props<Data>): ReactNode {
  const step = useIsFocused() ? 1 : HIDDEN_STEP_SEC;
  function read(): string {
    const live = keys.filter((key) => feed.freshness(key) === 'live');
    const oldest = Math.floor(Math.max(0, ...live.map(feed.ageMs)) / SECOND);
    return text.freshness.updated(Math.ceil(oldest / step) * step);
  }
  return <TickingText subscribe={useFeedAndClock(feed)} read={read} />;
}

/** "Updated 8s ago", or why not. A tap refreshes. */
export function UpdatedLine<Data>(props: Props<Data>): ReactNode {
  const { pull } = useCore().refresh;
  const styles = useStyles();
  const summary = useSummary(props.feed, props.keys);
  if (summary === 'gone') return <DemoTag />;
  const state = props.wording?.[summary] ?? text.freshness[summary];

  return (
    <Tappable
      label={spoken(state, text.action.refresh)}
      onPress={pull}
      style={styles.line}
    >
      <View style={[flow.tightRow, flow.shrink]}>
        {summary === 'live' && <View style={styles.dot} />}
        <Words look="note" tone="quiet" tabular style={flow.shrink}>
          {summary === 'live' ? <Age {...props} /> : state}
        </Words>
      </View>
      <DemoTag />
    </Tappable>
  );
}

const REACH = (size.touch - type.note.lineHeight) / 2;

const useStyles = themedStyles((colours) => ({
  line: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: gap.s,
    paddingVertical: REACH,
    marginVertical: -REACH,
  },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: size.dot,
    backgroundColor: colours.on,
  },
}));
