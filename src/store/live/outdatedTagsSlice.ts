import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';
import { api, getInvalidatedTags } from '../../api';
import type { CacheTag, EndpointName } from '../../api';
import { operations } from '../../api/generated/operations';
import type { AppThunk } from '../createStore';

/** Lists the tags that RTK Query invalidates on `action`: an explicit invalidation or a saved write. */
function listInvalidatedTags(action: UnknownAction): readonly unknown[] {
  if (api.util.invalidateTags.match(action)) {
    return action.payload;
  }
  if (isFulfilled(action)) {
    const { type, endpointName } = action.meta.arg as {
      type: 'query' | 'mutation';
      endpointName: EndpointName;
    };
    if (type === 'mutation' && endpointName in operations) {
      return getInvalidatedTags(operations[endpointName].tag);
    }
  }
  return [];
}

/**
 * The tags whose invalidation is scheduled. Any other invalidation of a tag
 * removes it, so a write and its own live event cause one refetch.
 */
export const outdatedTagsSlice = createSlice({
  name: 'outdatedTags',
  initialState: [] as CacheTag[],
  reducers: {
    tagsOutdated: (tags, action: PayloadAction<readonly CacheTag[]>) => [
      ...new Set([...tags, ...action.payload]),
    ],
  },
  extraReducers: builder =>
    builder.addDefaultCase((tags, action) => {
      const invalidatedTags = listInvalidatedTags(action);
      return invalidatedTags.length > 0
        ? tags.filter(tag => !invalidatedTags.includes(tag))
        : tags;
    }),
});

export const { tagsOutdated } = outdatedTagsSlice.actions;

export function invalidateOutdatedTags(): AppThunk {
  return (dispatch, getState) => {
    dispatch(api.util.invalidateTags(getState().outdatedTags));
  };
}
