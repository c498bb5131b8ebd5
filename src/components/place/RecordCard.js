import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useLinks } from '../../hooks/common/useLinks.js';
import { styles } from '../../styles/RecordCard_styles.js';
import { itemsOf } from '../../domain/place/placeText.js';
import { recordFields } from '../../domain/place/recordFields.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Wrap from '../common/Wrap.js';
import { placeShape } from './placeShape.js';

const TAG_FIELDS = ['architect', 'style'];

function Field({ field, label, value }) {
  const navigation = useNavigation();
  return (
    <View testID={`field-${field}`}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {TAG_FIELDS.includes(field) ? (
        <Wrap>
          {itemsOf(value).map((item) => (
            <Chip
              key={item}
              label={item}
              onPress={() => navigation.push('Tagged', { field, value: item })}
            />
          ))}
        </Wrap>
      ) : (
        <AppText selectable>{value}</AppText>
      )}
    </View>
  );
}

Field.propTypes = {
  field: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
};

function DetailsCredit({ url }) {
  const { openWebPage } = useLinks();
  const site = url && new URL(url).hostname;
  const source = site?.endsWith('.wikipedia.org') ? 'Wikipedia contributors (CC BY-SA)' : site;
  return (
    <View style={styles.credit}>
      <AppText variant="caption" color="muted">
        Not part of the federal record.{source && ` From ${source}.`}
      </AppText>
      {url && (
        <Button
          label="Open the source"
          icon="open-outline"
          variant="plain"
          role="link"
          onPress={() => openWebPage(url)}
        />
      )}
    </View>
  );
}

DetailsCredit.propTypes = { url: PropTypes.string };

const renderFields = (fields) =>
  fields.map(({ field, label, value }) => (
    <Field key={field} field={field} label={label} value={value} />
  ));

/** The federal record, and apart from it, the details that came from elsewhere. */
export default function RecordCard({ place }) {
  const fields = recordFields(place);
  const added = fields.filter(({ isFederal }) => !isFederal);
  return (
    <>
      <Card title="The record">{renderFields(fields.filter(({ isFederal }) => isFederal))}</Card>
      {added.length > 0 && (
        <Card title="Design and date">
          {renderFields(added)}
          <DetailsCredit url={place.detailsUrl} />
        </Card>
      )}
    </>
  );
}

RecordCard.propTypes = { place: placeShape.isRequired };
