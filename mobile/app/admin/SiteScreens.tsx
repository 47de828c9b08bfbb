import type { CompanySite } from '@lanyard/core/api/sites';
import { sayDegrees } from '@lanyard/core/rules/position';
import { sayDistance } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens, type ScreenProps } from '@/app/navigation/screens';
import { ListPage } from '@/components/common/ListPage';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Well } from '@/components/common/Well';
import { SearchBox } from '@/components/form/SearchBox';
import { sayAudience } from '@/components/sites/audience';
import { SiteForm } from '@/components/sites/SiteForm';
import { UNSTORED, useCompanySites } from '@/hooks/administration';
import { useAnswer } from '@/hooks/server';

export function SitesScreen(): ReactElement {
  const screens = useScreens();
  const [q, setQ] = useState('');
  return (
    <ListPage
      width="full"
      source={useCompanySites(q)}
      keyOf={({ id }) => id}
      row={(site) => <SiteRow site={site} onPress={() => screens.navigate('EditSite', { id: site.id })} />}
      top={<SearchBox label="Search sites" onSearch={setQ} />}
      empty={{
        icon: 'location-outline',
        title: q ? 'No site has that name' : 'No sites yet',
        hint: 'A site is a place where staff clock in, with a circle around it.',
      }}
      create={{ label: 'New site', onPress: () => screens.navigate('NewSite') }}
    />
  );
}

function SiteRow({ site, onPress }: { site: CompanySite; onPress: () => void }): ReactElement {
  const radius = sayDistance(site.radiusM);
  return (
    <Row
      leading={<Well icon="location" hue={site.active ? 'green' : 'slate'} />}
      title={site.name}
      lines={[`${sayDegrees(site.lat)}, ${sayDegrees(site.lng)}`]}
      columns={{ Radius: radius, 'Who works here': sayAudience(site) }}
      narrowLines={[`Within ${radius} · ${sayAudience(site)}`]}
      trailing={!site.active && <Pill tone="neutral" label="Closed" />}
      onPress={onPress}
    />
  );
}

export function NewSiteScreen(): ReactElement {
  return <SiteForm />;
}

export function EditSiteScreen({ route: { params } }: ScreenProps<'EditSite'>): ReactElement {
  const site = useAnswer('getSite', { params }, UNSTORED);
  return site.data ? <SiteForm site={site.data} /> : <Page source={site} />;
}
