import { useState } from 'react';
import useAction from '../../../hooks/useAction';
import { useAdapters } from '../../../hooks/useApp';
import { readDeviceList } from '../services/readDeviceList';
import ChooseFile from './ChooseFile';
import ListPreview from './ListPreview';
import ListProblems from './ListProblems';

const UNREADABLE = {
    title: 'The file could not be read',
    text: 'If it is in a cloud drive, download it to this phone, then choose it again.',
};

export default function ImportScreen() {
    const { files, haptics } = useAdapters();
    const [list, setList] = useState(null);

    const choosing = useAction(async () => {
        const file = await files.pick();
        if (!file) return;
        // Nothing of the last file may stay on the screen, even if this one cannot be read.
        setList(null);
        const chosen = await readDeviceList(file);
        if (chosen.entries.length === 0) haptics.error();
        setList(chosen);
    });
    const chooseButton = {
        label: list ? 'Choose another file' : 'Choose file',
        busy: choosing.busy,
        onPress: choosing.run,
    };

    if (choosing.error) return <ChooseFile refusal={UNREADABLE} chooseButton={chooseButton} />;
    if (!list || list.refusal) return <ChooseFile refusal={list?.refusal} chooseButton={chooseButton} />;
    if (list.problems.length > 0) {
        return <ListProblems problems={list.problems} chooseButton={chooseButton} />;
    }
    return <ListPreview entries={list.entries} chooseButton={chooseButton} />;
}
