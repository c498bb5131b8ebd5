import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { siteCreditOf } from '../../domain/place/story.js';
import { styles } from '../../styles/RecordCard_styles.js';
import { itemsOf } from '../../domain/place/placeText.js';
import { recordFields } from '../../domain/place/recordFields.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Wrap from '../common/Wrap.js';
import OriginalLink from '../nomination/OriginalLink.js';
import { placeShape } from './placeShape.js';

const TAG_FIELDS = ['architect', 'style'];

function Field({ field, label, value }) {
  const navigation = useNavigation();
  return (
    <View style={styles.field} testID={`field-${field}`}>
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
  return (
    <View style={styles.credit}>
      <AppText variant="caption" color="muted">
        Not part of the federal record.{url && ` From ${siteCreditOf(url)}.`}
      </AppText>
      {url && <OriginalLink label="Open the source" url={url} testID="open-details-source" />}
    </View>
  );
}

DetailsCredit.propTypes = { url: PropTypes.string };

const renderFields = (fields) => (
  <View style={styles.fields}>
    {fields.map(({ field, label, value }) => (
      <Field key={field} field={field} label={label} value={value} />
    ))}
  </View>
);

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
