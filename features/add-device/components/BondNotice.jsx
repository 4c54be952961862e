export default function BondNotice() {
    return null;
}
