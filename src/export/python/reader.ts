/** The end of every script: it reads a candle CSV, as exported or as a spreadsheet saves it again, and prints the table. */
export const READER = String.raw`class BadFile(ValueError):
    """The candle file cannot be used. The message says why."""


def read_rows(text):
    """{line number: cells in the order of Candles}, for the rows under the header."""
    lines = text.split("\n")
    for top, line in enumerate(lines[:20], start=1):
        for delimiter in ",;\t|":
            style = {"delimiter": delimiter, "skipinitialspace": True}
            names = [name.strip().lower() for name in next(csv.reader([line], **style))]
            if all(names.count(name) == 1 for name in Candles._fields):
                return dict(pick_cells(csv.reader(lines[top:], **style), names, top))
    wanted = ", ".join(Candles._fields)
    raise BadFile(f"it needs a header that names, once each: {wanted}")


def pick_cells(rows, names, top):
    places = [names.index(name) for name in Candles._fields]
    for line, row in enumerate(rows, start=top + 1):
        cells = [cell.strip() for cell in row]
        if not any(cells):
            continue
        if len(cells) <= max(places) or any(cells[len(names) :]):
            raise BadFile(f"line {line} has {len(cells)} cells, not {len(names)}")
        yield line, [cells[place] for place in places]


def number_reader(cells):
    """Reads numbers the way these cells are written: 1,234.50 or 1.234,50."""
    # Three digits after a mark prove nothing: 1,234 could be either.
    marks = set(re.findall(r"([.,])(?:\d\d?|\d{4,})$", "\n".join(cells), re.MULTILINE))
    if marks == {","}:
        point, gap = ",", r"[.\s']"
    else:
        point, gap = ".", r"[,\s']" if marks else r"[\s']"
    whole = rf"(\d+|[1-9]\d?\d?({gap}\d\d\d)+)"
    shape = re.compile(rf"{whole}([{point}]\d*)?([eE][-+]?\d\d?)?")
    example = f"1234{point}5"

    def read(line, name, cell):
        if not shape.fullmatch(cell):
            raise BadFile(f"line {line}: {name} is {cell!r}. Write it like {example}")
        return float(re.sub(gap, "", cell).replace(point, "."))

    return read


def time_readings(line, cell):
    """What a time could mean, as sortable keys: read day first, and month first."""
    parts = [int(digits) for digits in re.findall(r"\d+", cell)]
    if re.fullmatch(r"\d+([.,]\d+)?", cell):  # Unix time, or a spreadsheet's day count
        return [[float(cell.replace(",", "."))]] * 2
    if not re.match(r"\d+[-/.]\d+[-/.]\d+", cell):
        raise BadFile(f"line {line}: time is {cell!r}. Write it like 2025-01-31 16:00")
    a, b, c, *clock = parts
    if clock and cell.upper().endswith(("AM", "PM")):
        clock[0] = clock[0] % 12 + (12 if cell.upper().endswith("PM") else 0)
    return [[a, b, c, *clock]] * 2 if a > 31 else [[c, b, a, *clock], [c, a, b, *clock]]


def check_order(rows):
    """Every formula looks back, so the candles must run from oldest to newest."""
    lines = list(rows)
    faults = []
    for times in zip(*(time_readings(line, cells[0]) for line, cells in rows.items())):
        late = (line for line, a, b in zip(lines[1:], times, times[1:]) if b <= a)
        faults.append(next(late, None))
    if all(faults):
        line = max(faults)
        raise BadFile(
            f"line {line}: {rows[line][0]} is not later than the candle before. "
            "List each candle once, oldest first"
        )


def read_candles(path):
    """Times stay as the file has them. Raises BadFile rather than guess."""
    with open(path, encoding="utf-8-sig", errors="replace") as file:
        text = file.read()
    if "\0" in text:
        raise BadFile("it is not UTF-8 text. Save it as CSV UTF-8")
    rows = read_rows(text)
    if not rows:
        raise BadFile("it has a header but no candles")
    check_order(rows)
    read = number_reader(cell for cells in rows.values() for cell in cells[1:])
    columns = {"time": [cells[0] for cells in rows.values()]}
    for place, name in enumerate(Candles._fields[1:], start=1):
        columns[name] = [read(line, name, cells[place]) for line, cells in rows.items()]
    return Candles(**columns)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("candles", help="a CSV of " + ", ".join(Candles._fields))
    path = parser.parse_args().candles
    try:
        candles = read_candles(path)
    except (BadFile, OSError, csv.Error) as error:
        sys.exit(f"Cannot use {path}: {getattr(error, 'strerror', error)}.")
    table = {"time": candles.time, "close": candles.close, **indicators(candles)}
    if hasattr(signal, "SIGPIPE"):  # End quietly when piped into head.
        signal.signal(signal.SIGPIPE, signal.SIG_DFL)
    writer = csv.writer(sys.stdout, lineterminator="\n")
    writer.writerow(table)
    writer.writerows(zip(*table.values()))


if __name__ == "__main__":
    main()`;
