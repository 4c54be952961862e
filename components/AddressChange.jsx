import { spacing } from '../constants/theme';
import AddressTag from './AddressTag';
import Icon from './Icon';
import Row from './Row';

export default function AddressChange({ from, to, ...rowProps }) {
    return (
        <Row gap={spacing.xs} {...rowProps}>
            <AddressTag address={from} tone="old" />
            <Icon name="arrow-right" size={16} color="inkMuted" />
            <AddressTag address={to} tone={from === to ? 'old' : 'new'} />
        </Row>
    );
}
