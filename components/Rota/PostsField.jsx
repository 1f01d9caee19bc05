import { useState } from 'react';
import { groupBy } from '../../rules/collections';
import { createSearchMatcher } from '../../rules/search';
import { formatCount } from '../../utils/text';
import { Button, EmptyMessage, FieldFrame, ListItem, SearchField, Sheet } from '../common';
import { PickerButton } from '../common/FieldFrame';
import { CheckMark } from './CheckMark';
import { GroupedList } from './GroupedList';

const MAX_NAMED_POSTS = 2;

const createOption = (id, label, posts) => ({ id, label, postIds: posts.map((post) => post.id) });

/** One option per post, plus options that select a whole zone or every one of `posts`. */
function buildSections(posts) {
  const zones = [...groupBy(posts, (post) => post.zoneId).values()];
  const zoneSections = zones.map((zonePosts) => {
    const [{ zoneName }] = zonePosts;
    const postOptions = zonePosts.map((post) => createOption(post.id, post.name, [post]));
    const zoneOption = createOption('zone', `All of ${zoneName}`, zonePosts);
    return {
      title: zoneName,
      records: zonePosts.length > 1 ? [zoneOption, ...postOptions] : postOptions,
    };
  });
  if (zones.length < 2) return zoneSections;
  const allOption = createOption('all', `All ${formatCount(posts.length, 'post')}`, posts);
  return [{ title: 'Every zone', records: [allOption] }, ...zoneSections];
}

function PostsSheet({ posts, selectedIds, onChange, onClose }) {
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const matches = posts.filter((post) => matchesSearch(post.name, post.zoneName));

  function renderRecord({ label, postIds }) {
    const isChecked = postIds.every((id) => selectedIds.has(id));
    function togglePosts() {
      const otherIds = [...selectedIds].filter((id) => !postIds.includes(id));
      onChange(isChecked ? otherIds : [...otherIds, ...postIds]);
    }
    return (
      <ListItem
        role="checkbox"
        aria-checked={isChecked}
        checkMark={<CheckMark isChecked={isChecked} />}
        title={label}
        hasChevron={false}
        onPress={togglePosts}
      />
    );
  }

  return (
    <Sheet
      title="Posts"
      subtitle={`${formatCount(selectedIds.size, 'post')} chosen`}
      scrolls={false}
      footer={<Button label="Done" size="large" onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField label="Search posts" value={searchText} onChange={setSearchText} />
      <GroupedList
        sections={buildSections(matches).map((section) => ({ ...section, renderRecord }))}
        empty={<EmptyMessage icon="search" title="No posts match" message="Try fewer letters." />}
      />
    </Sheet>
  );
}

/** Selects any number of `posts`. `value` is an array of their ids. */
export function PostsField({ posts, value, error, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = new Set(value);
  const names = posts.filter((post) => selectedIds.has(post.id)).map((post) => post.name);
  const valueText =
    names.length > MAX_NAMED_POSTS ? formatCount(names.length, 'post') : names.join(', ');

  return (
    <FieldFrame label="Posts" error={error}>
      <PickerButton
        label="Posts"
        valueText={valueText}
        placeholder="Choose"
        icon="chevron-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PostsSheet
          posts={posts}
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
