import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-renderer';
import { Text } from '../../components';
import {
  makeStyles,
  MONOSPACE,
  type ColorName,
  type TextVariant,
  type Weight,
} from '../../theme';
import { Quote } from '../citations/Quote';
import { HorizontalScroller } from '../table/HorizontalScroller';
import { Inline } from './Inline';
import { parseMarkdown } from './parseMarkdown';

interface Look {
  variant: TextVariant;
  color: ColorName;
  weight?: Weight;
  heading?: 3;
}

const STRONG = { weight: 'semibold', color: 'text' } as const;

function blocks(nodes: ASTNode[], look: Look): ReactElement[] {
  return nodes.map((node, index) => (
    <Block key={index} node={node} look={look} />
  ));
}

interface BlockProps {
  node: ASTNode;
  look: Look;
}

function List({ node, look }: BlockProps): ReactElement {
  const styles = useStyles();
  const start = Number(node.attributes.start ?? 1);
  return (
    <View role="list" style={styles.list}>
      {node.children.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant={look.variant} color="quiet" tabular>
            {node.type === 'ordered_list' ? `${start + index}.` : '•'}
          </Text>
          <View style={[styles.list, styles.itemBody]}>
            {blocks(item.children, look)}
          </View>
        </View>
      ))}
    </View>
  );
}

function Block({ node, look }: BlockProps): ReactElement | ReactElement[] {
  const styles = useStyles();
  const { type, children } = node;
  switch (type) {
    case 'inline':
      return (
        <Text selectable {...look}>
          <Inline node={node} />
        </Text>
      );
    case 'bullet_list':
    case 'ordered_list':
      return <List node={node} look={look} />;
    case 'blockquote':
      return <Quote>{blocks(children, look)}</Quote>;
    case 'fence':
    case 'code_block':
      return (
        <Text selectable variant="small" style={styles.code}>
          {node.content.trimEnd()}
        </Text>
      );
    case 'table':
      return (
        <HorizontalScroller>
          {blocks(children, { ...look, variant: 'small' })}
        </HorizontalScroller>
      );
    case 'hr':
    case 'tr':
    case 'td':
      return <View style={styles[type]}>{blocks(children, look)}</View>;
    case 'th':
      return (
        <View style={styles.td}>
          {blocks(children, { ...look, ...STRONG })}
        </View>
      );
    default:
      return type.startsWith('heading')
        ? blocks(children, { ...look, ...STRONG, heading: 3 })
        : blocks(children, look);
  }
}

interface MarkdownProps {
  source: string;
  look: Look;
}

/** Selectable Markdown with citation marks. It loads no image and runs no HTML. */
export function Markdown({ source, look }: MarkdownProps): ReactElement {
  const styles = useStyles();
  const nodes = useMemo(() => parseMarkdown(source), [source]);
  return <View style={styles.document}>{blocks(nodes, look)}</View>;
}

const useStyles = makeStyles(({ colors, fontScale, radius, space }) => ({
  document: { gap: space.sm },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: space.sm },
  itemBody: { flex: 1 },
  code: {
    padding: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.hover,
    fontFamily: MONOSPACE,
  },
  hr: { height: 1, marginVertical: space.xs, backgroundColor: colors.line },
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  td: { width: 120 * fontScale, flexGrow: 1, padding: space.sm },
}));
