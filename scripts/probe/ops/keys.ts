import { simulatedTab, type Keys } from '../../terminal/virtual-tab';

export default ({ cols, rows, keys }: { cols: number; rows: number; keys: Keys }) => ({
  screen: simulatedTab({ cols, rows }).type(keys),
});
