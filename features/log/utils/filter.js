export const NO_FILTER = { hwId: null, direction: null, errorsOnly: false };

export function isFiltering(filter) {
    return Object.values(filter).some(Boolean);
}
