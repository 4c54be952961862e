export default function RenumberNotice() {
    return null;
}
