/** One string for each of a drawn widget's paragraphs, wherever its lines were broken. */
export const textsOf = (tree) => [
  ...(tree.props.text ? [tree.props.text.replace(/\n/g, ' ')] : []),
  ...(tree.children ?? []).flatMap(textsOf),
];
