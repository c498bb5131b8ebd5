import { useNavigation, useRoute } from '@react-navigation/native';
import ListTabs from '../components/browse/ListTabs.js';
import RegionList from '../components/browse/RegionList.js';
import RegionRow from '../components/browse/RegionRow.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import { NO_TOWN_LABEL, STATE_NAMES } from '../data/states.js';
import { countsText } from '../domain/browse/progress.js';
import { useRegions } from '../hooks/browse/useRegions.js';

const TABS = { town: 'Towns', county: 'Counties' };

export default function StateScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const state = params.state.toUpperCase();
  const by = params.by === 'county' ? 'county' : 'town';
  const { regions, counts, tally } = useRegions(by, state);
  if (!STATE_NAMES[state])
    return <NotFound title={`No state or territory has the code ${state}`} />;

  const open = ({ name, county }) =>
    by === 'town'
      ? navigation.navigate('Town', { state, town: name })
      : navigation.navigate('County', { state, county: county || NO_TOWN_LABEL });
  return (
    <RegionList
      title={STATE_NAMES[state]}
      subtitle={countsText(counts)}
      actions={<ShowOnMapButton focus={{ state }} />}
      findLabel={`Find a ${by}`}
      regions={regions}
      tally={tally}
      tabs={
        <ListTabs
          tabs={TABS}
          chosen={by}
          onChoose={(chosen) =>
            navigation.setParams({ by: chosen === 'town' ? undefined : chosen })
          }
        />
      }
      renderRegion={(region) => (
        <RegionRow
          region={region}
          onPress={() => open(region)}
          testID={by === 'town' ? `town-row-${region.name}` : `county-row-${region.name}`}
        />
      )}
      testID="state-screen"
    />
  );
}
