import { NOT_FOUND } from '@lanyard/core/rules/refusal';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import type { Loadable } from '@/hooks/server';

/** Stands for a screen whose record is not in its list: the list is loading, has failed, or lacks it. */
export function NotListed({ source }: { source: Loadable<unknown> }): ReactElement {
  return <Page source={source.data ? { ...source, data: undefined, refusal: NOT_FOUND } : source} />;
}
