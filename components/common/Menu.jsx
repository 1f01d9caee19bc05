import { useNavigation } from '@react-navigation/native';
import { useMenu } from '../../hooks/common/useMenu';
import { groupBy } from '../../rules/collections';
import { Chip } from './Chip';
import { Heading } from './Heading';
import { Column, Grid } from './Layout';
import { ListItem } from './ListItem';
import { Panel } from './Panel';
import { Tile } from './Tile';

const MIN_TILE_WIDTH = 160;
const MIN_WIDE_TILE_WIDTH = 240;

/** The display props of a useMenu `item` that is opened with `params`. */
export function useMenuItem(item, params) {
  const navigation = useNavigation();
  const { useSummary } = item;
  return {
    icon: `${item.icon}-outline`,
    title: item.title,
    description: item.description,
    onPress: () => navigation.navigate(...item.getNavigateArgs(params)),
    ...useSummary(params),
  };
}

function MenuTile({ item, params }) {
  return <Tile {...useMenuItem(item, params)} />;
}

function MenuListItem({ item, params }) {
  const { description, count, tone = 'danger', ...props } = useMenuItem(item, params);
  const trailing = count > 0 ? <Chip label={String(count)} tone={tone} /> : null;
  return <ListItem {...props} subtitle={description} trailing={trailing} />;
}

/** The routes in `menuName` as tiles under their `group` headings. Each is opened with `params`. */
export function MenuTiles({ menuName, params = {}, hasWideTiles }) {
  const groups = [...groupBy(useMenu(menuName), (item) => item.group ?? '')];
  return groups.map(([group, items]) => (
    <Column key={group}>
      {Boolean(group) && <Heading title={group} />}
      <Grid minColumnWidth={hasWideTiles ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH}>
        {items.map((item) => (
          <MenuTile key={item.name} item={item} params={params} />
        ))}
      </Grid>
    </Column>
  ));
}

export function MenuList({ menuName, params = {} }) {
  const items = useMenu(menuName);
  return (
    <Panel isList>
      {items.map((item) => (
        <MenuListItem key={item.name} item={item} params={params} />
      ))}
    </Panel>
  );
}
