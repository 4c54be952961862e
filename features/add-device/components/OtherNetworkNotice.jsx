import { useCallback } from 'react';
import Notice from '../../../components/Notice';
import { useNetwork } from '../../../hooks/useNetwork';
import useStored from '../../../hooks/useStored';
import { findBondElsewhere } from '../../../services/database/deviceLookups';

// Only a warning: the phone's record of the other network may be out of date.
export default function OtherNetworkNotice({ hwId }) {
    const { id } = useNetwork();
    const { data: found } = useStored(useCallback((sql) => findBondElsewhere(sql, id, hwId), [id, hwId]));

    if (!found) return null;
    return (
        <Notice
            icon="alert-outline"
            title={`Already in ${found.networkName}`}
            text={`It was last seen there as ${found.name}, address ${found.address}. Unbond it there or reset it first.`}
        />
    );
}
