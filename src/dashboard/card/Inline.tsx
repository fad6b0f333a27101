import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import type { ASTNode } from 'react-native-markdown-renderer';
import { onKeys } from '../../components';
import { isWebAddress } from '../../platform/openLink';
import { usePlatform } from '../../platform/platform';
import { makeStyles, MONOSPACE, weights } from '../../theme';
import { CitationMarks } from '../citations/CitationMarks';
import { idsInMarks } from '../citations/marks';

interface LinkProps {
  url: string;
  children: ReactNode;
}

function Link({ url, children }: LinkProps): ReactElement {
  const styles = useStyles();
  const platform = usePlatform();
  const open = (): void => {
    void platform.openLink(url);
  };
  return (
    <Text
      role="link"
      onPress={open}
      {...onKeys({ Enter: open })}
      style={styles.link}
    >
      {children}
    </Text>
  );
}

/** A run of Markdown within a line. It takes its type from the text around it. */
export function Inline({ node }: { node: ASTNode }): ReactNode {
  const styles = useStyles();
  const { type, content, attributes } = node;
  const children = node.children.map((child, index) => (
    <Inline key={index} node={child} />
  ));
  switch (type) {
    case 'text':
      return content;
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'marks':
      return <CitationMarks ids={idsInMarks(content)} />;
    case 'code_inline':
      return <Text style={styles.code}>{content}</Text>;
    case 'strong':
    case 'em':
    case 's':
      return <Text style={styles[type]}>{children}</Text>;
    default:
      // An image is left as its description, and any other link as its words.
      return type === 'link' && isWebAddress(attributes.href) ? (
        <Link url={attributes.href}>{children}</Link>
      ) : (
        children
      );
  }
}

const useStyles = makeStyles(({ colors }) => ({
  strong: { fontWeight: weights.semibold, color: colors.text },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE, backgroundColor: colors.hover },
  link: { color: colors.link, textDecorationLine: 'underline' },
}));
